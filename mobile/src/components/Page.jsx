import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useCurrentRoute } from '../navigation/routes';
import { SPACING } from '../theme';
import { Column } from './Layout';
import { PageFrame, useContentStyle } from './PageFrame';
import { SyncNotice } from './SyncNotice';

// Space between the focused field and the keyboard, for its error line and a footer.
const KEYBOARD_OFFSET = SPACING.xxl + SPACING.lg;
const FOOTER_HEIGHT = 72;

/** A ScrollView that keeps the focused field above the keyboard and the page's footer. */
export function PageScrollView({ hasFooter, ...props }) {
  const bottomOffset = KEYBOARD_OFFSET + (hasFooter ? FOOTER_HEIGHT : 0);
  return <KeyboardAwareScrollView bottomOffset={bottomOffset} {...props} />;
}

/** A scrolling screen. It takes PageFrame's props; `needsConnection` defaults to the route's. */
export function Page({ needsConnection, children, ...frameProps }) {
  const route = useCurrentRoute();
  const hasFooter = Boolean(frameProps.footer);
  const contentStyle = useContentStyle(hasFooter);
  return (
    <PageFrame {...frameProps}>
      <PageScrollView
        hasFooter={hasFooter}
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
