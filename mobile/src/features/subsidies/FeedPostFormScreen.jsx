import { FEED_TOPICS, feedPostSchema } from '@xincheng/domain';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { BoundField, useSchemaForm } from '../../components/fields/form';
import { SegmentedField } from '../../components/fields/SegmentedField';
import { TextField } from '../../components/fields/TextField';
import { ErrorNotice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { useSnackbar } from '../../components/Snackbar';
import { SurfaceCard } from '../../components/SurfaceCard';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { useEditMutation } from '../../data/use-edits';

const EMPTY_TEXT = { zh: '', en: '' };
const EMPTY_POST = {
  topic: 'subsidy',
  title: EMPTY_TEXT,
  summary: EMPTY_TEXT,
  body: EMPTY_TEXT,
  sourceUrl: '',
};

function LanguageFields({ form, language }) {
  const { t } = useTranslation();
  const bindField = (name) => ({
    form,
    as: TextField,
    name: `${name}.${language}`,
    label: t(`subsidies.staff.${language}.${name}`),
  });
  return (
    <>
      <BoundField {...bindField('title')} />
      <BoundField {...bindField('summary')} />
      <BoundField {...bindField('body')} isMultiline hint={t(`subsidies.staff.${language}.hint`)} />
    </>
  );
}

/** Publishes news, or edits `route.params.post`. */
export function FeedPostFormScreen({ route }) {
  const { t } = useTranslation();
  const snackbar = useSnackbar();
  const post = route.params?.post;
  const { topic, title, summary, body, sourceUrl } = post ?? EMPTY_POST;
  const form = useSchemaForm(feedPostSchema, { topic, title, summary, body, sourceUrl });
  const { discardSheet, leaveScreen } = useDiscardGuard(form.formState.isDirty);
  const save = useEditMutation({
    onSuccess() {
      snackbar.showSuccess(t('common.saved'));
      leaveScreen();
    },
  });

  function savePost(patch) {
    save.mutate({
      collection: 'FeedPost',
      action: post ? 'update' : 'create',
      recordId: post?.id,
      patch,
      localFields: { kind: 'news' },
    });
  }

  const topics = FEED_TOPICS.map((value) => ({
    value,
    label: t(`subsidies.feed.topics.${value}`),
  }));
  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <Button
        label={t('subsidies.staff.publish')}
        isLoading={save.isPending}
        onPress={form.submitWith(savePost)}
      />
    </>
  );
  return (
    <Page footer={footer}>
      <SurfaceCard isCompact>
        <BoundField
          form={form}
          name="topic"
          as={SegmentedField}
          label={t('subsidies.staff.topic')}
          options={topics}
        />
        <LanguageFields form={form} language="zh" />
        <BoundField
          form={form}
          name="sourceUrl"
          as={TextField}
          label={t('subsidies.staff.sourceUrl')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </SurfaceCard>
      <SurfaceCard isCompact>
        <LanguageFields form={form} language="en" />
      </SurfaceCard>
      {discardSheet}
    </Page>
  );
}
