export const locale = {
  getDeviceLocale() {
    const formatter = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' });
    const { hour12, timeZone } = formatter.resolvedOptions();
    return {
      languageCodes: navigator.languages.map((languageTag) => languageTag.split('-')[0]),
      uses24HourClock: !hour12,
      firstWeekday: navigator.language === 'en-US' ? 1 : 2,
      timeZone,
    };
  },

  restartRuntime: async () => window.location.reload(),
};
