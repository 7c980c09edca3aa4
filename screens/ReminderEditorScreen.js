import { Button } from '../components/controls/Button';
import { FieldError } from '../components/controls/FieldError';
import { IconButton } from '../components/controls/IconButton';
import { SegmentedControl } from '../components/controls/SegmentedControl';
import { BellIcon, TrashIcon } from '../components/icons';
import { Notice } from '../components/layout/Notice';
import { Screen, ScrollContent } from '../components/layout/Screen';
import { Section } from '../components/layout/Section';
import { DateField, TimeField } from '../components/reminders/PickerFields';
import { RecurrenceFields } from '../components/reminders/RecurrenceFields';
import { useAppState, useGetState, useOperations } from '../hooks/useAppContext';
import { useEditorDraft } from '../hooks/useEditorDraft';
import { useFeedback } from '../hooks/useFeedback';
import { useLocale } from '../hooks/useLocale';
import { useNotificationSetup } from '../hooks/useNotificationSetup';
import { findById } from '../utils/collections';
import { createId } from '../utils/identifiers';
import { createReminderDraft, toReminderSchedule } from '../utils/reminderDraft';
import { getNextOccurrence } from '../utils/reminderOccurrences';
import { validateReminderSchedule } from '../utils/validation';

function validateDraft(draft) {
  return validateReminderSchedule(toReminderSchedule(draft), Date.now());
}

function NextOccurrence({ schedule }) {
  const { t, formatter } = useLocale();
  const currentTimeMs = useAppState((state) => state.currentTimeMs);
  if (validateReminderSchedule(schedule, currentTimeMs)) return null;
  const when = formatter.formatDayAndTime(getNextOccurrence(schedule, currentTimeMs));
  return <Notice icon={BellIcon} title={t('reminders.next', { when })} />;
}

export function ReminderEditorScreen({ navigation, route }) {
  const { scenarioId, reminderId } = route.params;
  const { t, today } = useLocale();
  const { saveReminder, deleteReminder } = useOperations();
  const getState = useGetState();
  const { confirmAction, showError } = useFeedback();
  const { requestPermissions } = useNotificationSetup();
  const { draft, error, updateDraft, checkDraft, allowClose } = useEditorDraft(
    () => createReminderDraft(findById(getState().reminders, reminderId), today),
    validateDraft,
  );
  const schedule = toReminderSchedule(draft);

  async function saveAndClose() {
    if (!checkDraft()) return;
    const isFirstReminder = getState().reminders.length === 0;
    await saveReminder({ id: reminderId ?? createId(), scenarioId, schedule });
    allowClose();
    navigation.goBack();
    requestPermissions({ isFirstReminder }).catch(showError);
  }

  async function confirmDelete() {
    const isConfirmed = await confirmAction({
      title: t('reminderEditor.deleteTitle'),
      message: t('reminderEditor.deleteMessage'),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    await deleteReminder(reminderId);
    allowClose();
    navigation.goBack();
  }

  return (
    <Screen
      title={reminderId ? t('reminderEditor.editTitle') : t('reminderEditor.newTitle')}
      trailing={
        reminderId && (
          <IconButton icon={TrashIcon} label={t('reminderEditor.delete')} onPress={confirmDelete} />
        )
      }
      footer={<Button label={t('common.save')} onPress={saveAndClose} />}
    >
      <ScrollContent>
        <SegmentedControl
          label={t('reminderEditor.type')}
          options={[
            { value: true, label: t('reminderEditor.oneTime') },
            { value: false, label: t('reminderEditor.recurring') },
          ]}
          value={draft.isOneTime}
          onChange={(isOneTime) => updateDraft({ isOneTime })}
        />
        {draft.isOneTime && (
          <DateField
            label={t('reminderEditor.date')}
            localDate={draft.date}
            onChange={(date) => updateDraft({ date })}
          />
        )}
        <Section>
          <TimeField
            label={t('reminderEditor.time')}
            timeOfDay={draft.timeOfDay}
            onChange={(timeOfDay) => updateDraft({ timeOfDay })}
          />
          {draft.isOneTime && <FieldError error={error} />}
        </Section>
        {!draft.isOneTime && (
          <RecurrenceFields draft={draft} error={error} updateDraft={updateDraft} />
        )}
        <NextOccurrence schedule={schedule} />
      </ScrollContent>
    </Screen>
  );
}
