export function createSettingsOperations(context) {
  const { getState, commitValue, enqueueOperation, notifications } = context;

  function updateSettings(changes) {
    return enqueueOperation(() => commitValue('settings', { ...getState().settings, ...changes }));
  }

  async function setLanguage(language) {
    await updateSettings({ language });
    // The text of a notification is fixed when it is scheduled.
    notifications.reconcileNotifications();
  }

  return {
    setLanguage,
    setAppearance: (appearance) => updateSettings({ appearance }),
    completeOnboarding: () => updateSettings({ onboardingSeen: true }),
  };
}
