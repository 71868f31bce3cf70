import AsyncStorage from '@react-native-async-storage/async-storage';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Clock from 'lucide-react-native/icons/clock';
import Unplug from 'lucide-react-native/icons/unplug';
import { useEffect, useState } from 'react';

import { createFakeBilling } from './fake-billing';
import { ListRow } from '../../mobile/src/components/ListRow';
import { Footnote } from '../../mobile/src/components/Notice';
import { Sheet } from '../../mobile/src/components/Sheet';
import { DividedList } from '../../mobile/src/components/SurfaceCard';

const APPROVAL_DELAY_MS = 30_000;

const OUTCOME_ROWS = {
  purchased: { title: '付款 · Pay', icon: CircleCheck, hue: 'success' },
  cancelled: { title: '取消 · Cancel', icon: CircleX, hue: 'neutral' },
  pending: {
    title: '待批准 · Pending',
    subtitle: '30 秒后批准 · Approved after 30 s',
    icon: Clock,
    hue: 'warning',
  },
  failed: { title: '付款失败 · Fail', icon: CircleAlert, hue: 'danger' },
  interrupted: {
    title: '付款后中断 · Interrupt',
    subtitle: '下次启动时完成 · Completed at the next launch',
    icon: Unplug,
    hue: 'info',
  },
};

let openSheet;

/** Stands in for the device's store: its payment sheet is StoreSheet. */
export const fakeBilling = createFakeBilling({
  storage: AsyncStorage,
  chooseOutcome: (productId) => new Promise((resolve) => openSheet({ productId, resolve })),
});

export function StoreSheet() {
  const [request, setRequest] = useState(null);

  useEffect(() => {
    openSheet = setRequest;
  }, []);

  function answerRequest(outcome) {
    request?.resolve(outcome);
    setRequest(null);
    if (outcome === 'pending') setTimeout(fakeBilling.approvePendingPayments, APPROVAL_DELAY_MS);
  }

  return (
    <Sheet
      isOpen={request !== null}
      title="测试商店 · Test store"
      onClose={() => answerRequest('cancelled')}
    >
      <DividedList>
        {Object.entries(OUTCOME_ROWS).map(([outcome, row]) => (
          <ListRow key={outcome} {...row} onPress={() => answerRequest(outcome)} />
        ))}
      </DividedList>
      <Footnote>{request?.productId}</Footnote>
    </Sheet>
  );
}
