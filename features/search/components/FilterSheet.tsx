import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoomOptions } from '@/components/chat/useRoomOptions';
import { Button, Select, type SelectOption, Sheet } from '@/components/ui';
import { DateField } from '@/components/ui/date/DateField';
import { getDisplayName, useMembersById } from '@/lib/hooks/query/members';
import { type FilterValues, hasActiveFilter } from '../filter-values';

export interface FilterSheetProps {
  values: FilterValues;
  onChange: (values: FilterValues) => void;
  onClose: () => void;
}

interface IdFilterProps {
  label: string;
  options: SelectOption<string>[];
  value: string | undefined;
  onChange: (id: string | undefined) => void;
}

function IdFilter({ label, options, value = '', onChange }: IdFilterProps): ReactNode {
  const { t } = useTranslation();
  const allOptions = useMemo(() => [{ value: '', label: t('search.all') }, ...options], [options, t]);
  return (
    <Select label={label} options={allOptions} value={value} onChange={(id) => onChange(id || undefined)} />
  );
}

function useSenderOptions(): SelectOption<string>[] {
  const membersById = useMembersById();
  return useMemo(() => {
    const collator = new Intl.Collator();
    return [...membersById.values()]
      .filter(({ joinedAt }) => joinedAt !== null)
      .map((member) => ({ value: member.id, label: getDisplayName(member), description: member.title }))
      .sort((left, right) => collator.compare(left.label, right.label));
  }, [membersById]);
}

export function FilterSheet({ values, onChange, onClose }: FilterSheetProps): ReactNode {
  const { t } = useTranslation();
  const roomOptions = useRoomOptions({ includesArchived: true });
  const senderOptions = useSenderOptions();

  function setFilter(name: keyof FilterValues, value: string | undefined): void {
    onChange({ ...values, [name]: value });
  }

  const footer = (
    <>
      <Button
        variant="secondary"
        label={t('search.clearFilters')}
        disabled={!hasActiveFilter(values)}
        onPress={() => onChange({})}
      />
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={t('search.filters')} footer={footer} onClose={onClose}>
      <IdFilter
        label={t('search.room')}
        options={roomOptions}
        value={values.roomId}
        onChange={(id) => setFilter('roomId', id)}
      />
      <IdFilter
        label={t('search.sender')}
        options={senderOptions}
        value={values.senderId}
        onChange={(id) => setFilter('senderId', id)}
      />
      {(['fromDate', 'toDate'] as const).map((name) => (
        <DateField
          key={name}
          label={t(`search.${name}`)}
          placeholder={t('search.anyDate')}
          value={values[name]}
          minDate={name === 'toDate' ? values.fromDate : undefined}
          maxDate={name === 'fromDate' ? values.toDate : undefined}
          onChange={(date) => setFilter(name, date)}
          onClear={() => setFilter(name, undefined)}
        />
      ))}
    </Sheet>
  );
}
