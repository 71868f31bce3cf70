import { AppError } from '@xincheng/domain';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { InitialAvatar } from '../../mobile/src/components/Icon';
import { ListRow } from '../../mobile/src/components/ListRow';
import { Sheet } from '../../mobile/src/components/Sheet';
import { DividedList } from '../../mobile/src/components/SurfaceCard';
import { DEMO_ACCOUNTS } from '../demo-accounts';

let openPicker;

/** Stands in for the WeChat app: its authorisation screen is the list of test logins. */
export const fakeWechatSdk = {
  isAvailable: async () => true,
  requestCode: () => new Promise((resolve, reject) => openPicker({ resolve, reject })),
};

export function AccountPicker() {
  const [request, setRequest] = useState(null);

  useEffect(() => {
    openPicker = setRequest;
  }, []);

  function answerRequest(code) {
    if (code) request.resolve(code);
    else request.reject(new AppError('cancelled', 'The account picker was closed'));
    setRequest(null);
  }

  return (
    <Sheet
      isOpen={request !== null}
      title="测试账号 · Test logins"
      onClose={() => answerRequest(null)}
    >
      <DividedList>
        {Object.values(DEMO_ACCOUNTS).map(({ wechatCode, summary, profile }) => (
          <ListRow
            key={wechatCode}
            leading={<InitialAvatar name={profile.displayName} />}
            title={profile.displayName}
            subtitle={summary}
            onPress={() => answerRequest(wechatCode)}
          />
        ))}
        <ListRow title="新用户 · New user" onPress={() => answerRequest(randomUUID())} />
        <ListRow title="拒绝登录 · Refuse sign-in" onPress={() => answerRequest('refused')} />
      </DividedList>
    </Sheet>
  );
}
