import { LIMITS } from '@xincheng/domain';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PersonRow } from './rows';
import { Button, TextButton } from '../../components/Button';
import { ChipFilter } from '../../components/Chip';
import { FieldMessage } from '../../components/fields/FieldFrame';
import { SearchField } from '../../components/fields/SearchField';
import { CheckMark } from '../../components/fields/ToggleField';
import { ListPage } from '../../components/ListPage';
import { Notice } from '../../components/Notice';
import { SectionHeading } from '../../components/SurfaceCard';
import { useDiscardGuard } from '../../components/use-discard-guard';
import { useCallableQuery } from '../../data/use-callable';
import { useProfile } from '../../data/use-profile';

const ALL_DEPARTMENTS = null;

function useRecipientQuery(department) {
  const { companyId } = useProfile();
  return useCallableQuery('listGrantRecipients', { companyId, department });
}

function matchesSearch({ name, employeeNumber }, searchText) {
  const normalizeText = (text) => text.normalize('NFKC').trim().toLowerCase();
  return normalizeText(`${name} ${employeeNumber}`).includes(normalizeText(searchText));
}

/** Returns the `selection` by employee id, `isChanged` and `setSelected(recipients, isSelected)`. */
function useSelection(initialRecipients) {
  const toEntry = (recipient) => [recipient.employeeId, recipient];
  const [initialSelection] = useState(() => new Map(initialRecipients.map(toEntry)));
  const [selection, setSelection] = useState(initialSelection);
  function setSelected(recipients, isSelected) {
    const nextSelection = new Map([...selection, ...recipients.map(toEntry)]);
    if (!isSelected) recipients.forEach(({ employeeId }) => nextSelection.delete(employeeId));
    setSelection(nextSelection);
  }
  return { selection, isChanged: selection !== initialSelection, setSelected };
}

function DepartmentFilter({ value, onChange }) {
  const { t } = useTranslation();
  const { data } = useRecipientQuery(ALL_DEPARTMENTS);
  if (!data || data.departments.length < 2) return null;
  const options = [
    {
      value: ALL_DEPARTMENTS,
      label: `${t('benefits.recipients.everyone')} ${data.recipientCount}`,
    },
    ...data.departments.map(({ name, recipientCount }) => ({
      value: name,
      label: `${name || t('benefits.recipients.noDepartment')} ${recipientCount}`,
    })),
  ];
  return <ChipFilter options={options} value={value} onChange={onChange} />;
}

function SelectAllHeading({ count, isAllSelected, onChange }) {
  const { t } = useTranslation();
  const label = isAllSelected
    ? t('benefits.recipients.selectNone')
    : t('benefits.recipients.selectAll');
  return (
    <SectionHeading
      title={t('benefits.people', { count })}
      variant="strong"
      accessory={<TextButton label={label} onPress={() => onChange(!isAllSelected)} />}
    />
  );
}

function RecipientOption({ recipient, isSelected, onChange }) {
  const { t } = useTranslation();
  return (
    <PersonRow
      role="checkbox"
      aria-checked={isSelected}
      haptic="selection"
      person={recipient}
      note={!recipient.isJoined && t('benefits.notJoined')}
      trailing={<CheckMark isChecked={isSelected} />}
      onPress={() => onChange(!isSelected)}
    />
  );
}

/** Chooses employees, starting from the parameter `recipients`, and returns them to Grant. */
export function GrantRecipientsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [department, setDepartment] = useState(ALL_DEPARTMENTS);
  const { selection, isChanged, setSelected } = useSelection(route.params.recipients);
  const { discardSheet, leaveScreen } = useDiscardGuard(isChanged);
  const query = useRecipientQuery(department);
  const { recipients = [], recipientCount = 0 } = query.data ?? {};
  const matches = recipients.filter((recipient) => matchesSearch(recipient, searchText));
  const isTruncated = recipientCount > recipients.length;
  const limit = LIMITS.grantRecipientCount;
  const isOverLimit = selection.size > limit;
  const selectedRecipients = [...selection.values()];
  const returnSelection = () => navigation.popTo('Grant', { recipients: selectedRecipients });

  const emptyRoster = {
    icon: Users,
    title: t('benefits.recipients.emptyTitle'),
    message: t('benefits.recipients.emptyMessage'),
    action: {
      label: t('benefits.recipients.addEmployees'),
      onPress: () => navigation.replace('Employees'),
    },
  };
  const emptySearch = {
    icon: SearchX,
    title: t('benefits.recipients.noMatchTitle'),
    message: t('benefits.recipients.noMatchMessage'),
  };

  return (
    <ListPage
      action={
        selection.size > 0 && (
          <TextButton
            label={t('common.clear')}
            onPress={() => setSelected(selectedRecipients, false)}
          />
        )
      }
      list={{ ...query, records: matches.map((match) => ({ ...match, id: match.employeeId })) }}
      empty={recipientCount === 0 ? emptyRoster : emptySearch}
      renderRow={(recipient) => (
        <RecipientOption
          recipient={recipient}
          isSelected={selection.has(recipient.employeeId)}
          onChange={(isSelected) => setSelected([recipient], isSelected)}
        />
      )}
      footer={
        <>
          <FieldMessage error={isOverLimit && t('validation.grantRecipientsTooMany', { limit })} />
          <Button
            label={t('benefits.recipients.done', { count: selection.size })}
            isDisabled={isOverLimit}
            onPress={() => leaveScreen(returnSelection)}
          />
        </>
      }
    >
      <SearchField
        label={t('benefits.recipients.search')}
        value={searchText}
        onChange={setSearchText}
      />
      <DepartmentFilter value={department} onChange={setDepartment} />
      {isTruncated && <Notice message={t('benefits.recipients.truncated', { limit })} />}
      {matches.length > 0 && !isTruncated && (
        <SelectAllHeading
          count={matches.length}
          isAllSelected={matches.every(({ employeeId }) => selection.has(employeeId))}
          onChange={(isSelected) => setSelected(matches, isSelected)}
        />
      )}
      {discardSheet}
    </ListPage>
  );
}
