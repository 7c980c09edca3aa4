import { useLocale } from '../../hooks/useLocale';
import { FieldError } from '../controls/FieldError';
import { SegmentedControl } from '../controls/SegmentedControl';
import { TextField } from '../controls/TextField';
import { Section } from '../layout/Section';
import { DateField } from './PickerFields';
import { WeekdayPicker } from './WeekdayPicker';

/** The fields of a recurring reminder's `draft`; see utils/reminderDraft.js. */
export function RecurrenceFields({ draft, error, updateDraft }) {
  const { t } = useLocale();
  const isWeekly = draft.recurringKind === 'weekly';
  return (
    <>
      <Section title={t('reminderEditor.repeat')}>
        <SegmentedControl
          label={t('reminderEditor.repeat')}
          options={[
            { value: 'weekly', label: t('reminderEditor.weekly') },
            { value: 'interval', label: t('reminderEditor.interval') },
          ]}
          value={draft.recurringKind}
          onChange={(recurringKind) => updateDraft({ recurringKind })}
        />
        {isWeekly && (
          <>
            <WeekdayPicker
              weekdays={draft.weekdays}
              onChange={(weekdays) => updateDraft({ weekdays })}
            />
            <FieldError error={error} />
          </>
        )}
      </Section>
      {!isWeekly && (
        <>
          <TextField
            label={t('reminderEditor.intervalDays')}
            value={draft.intervalText}
            error={error}
            keyboardType="number-pad"
            selectTextOnFocus
            onChangeText={(intervalText) => updateDraft({ intervalText })}
          />
          <DateField
            label={t('reminderEditor.startDate')}
            localDate={draft.startDate}
            onChange={(startDate) => updateDraft({ startDate })}
          />
        </>
      )}
    </>
  );
}
