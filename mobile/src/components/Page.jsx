import { use } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useCurrentRoute } from '../navigation/routes';
import { SPACING } from '../theme';
import { Column } from './Layout';
import { FooterHeightContext, PageFrame, useContentStyle } from './PageFrame';
import { SyncNotice } from './SyncNotice';

// Space between the focused field and the keyboard, for its error line.
const KEYBOARD_OFFSET = SPACING.xxl + SPACING.lg;

/** A ScrollView that keeps the focused field above the keyboard and the page's footer. */
export function PageScrollView(props) {
  const bottomOffset = KEYBOARD_OFFSET + use(FooterHeightContext);
  return <KeyboardAwareScrollView bottomOffset={bottomOffset} {...props} />;
}

/** A scrolling screen. It takes PageFrame's props; `needsConnection` defaults to the route's. */
export function Page({ needsConnection, children, ...frameProps }) {
  const route = useCurrentRoute();
  const contentStyle = useContentStyle(Boolean(frameProps.footer));
  return (
    <PageFrame {...frameProps}>
      <PageScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
      >
        <Column>
          <SyncNotice needsConnection={needsConnection ?? route.needsConnection} />
          {children}
        </Column>
      </PageScrollView>
    </PageFrame>
  );
}
