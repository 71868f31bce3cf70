import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { InterviewChat } from './InterviewChat';
import { InterviewReport } from './InterviewReport';
import { DeleteRecordButton } from '../../components/DeleteRecordButton';
import { QueryPage } from '../../components/QueryPage';
import { useRecord } from '../../data/use-records';

export function InterviewScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const query = useRecord('InterviewSession', params.sessionId, {
    withEncryptedFields: true,
    isMirrored: true,
  });
  // A call's reply arrives before its snapshot is decrypted, so the newer of the two is shown.
  const [repliedSession, setRepliedSession] = useState(null);
  if (!query.record) return <QueryPage query={query} />;

  const session =
    repliedSession?.updatedAt > query.record.updatedAt ? repliedSession : query.record;
  const action = (
    <DeleteRecordButton
      collection="InterviewSession"
      recordId={session.id}
      title={t('interview.deletion.title')}
      message={t('interview.deletion.message')}
    />
  );
  const restartInterview = () =>
    navigation.replace('InterviewSetup', { role: session.role, jd: session.jd });
  return session.status === 'scored' ? (
    <InterviewReport session={session} action={action} onRestart={restartInterview} />
  ) : (
    <InterviewChat
      session={session}
      action={action}
      onRestart={restartInterview}
      onReply={setRepliedSession}
    />
  );
}
