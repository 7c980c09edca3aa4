/** Returns the scenario fields and action drafts of an entry of TEMPLATES, in the language of `t`. */
export function createTemplateDraft({ id, color, icon, actionIcons }, t) {
  return {
    name: t(`templates.${id}.name`),
    color,
    icon,
    actions: Object.entries(actionIcons).map(([actionId, actionIcon]) => ({
      title: t(`templates.${id}.actions.${actionId}`),
      icon: actionIcon,
    })),
  };
}
