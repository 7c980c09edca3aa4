import { useNavigation } from '@react-navigation/native';

import { TEMPLATES } from '../../constants/templates';
import { useLocale } from '../../hooks/useLocale';
import { createTemplateDraft } from '../../utils/templateDraft';
import { IconTile } from '../IconTile';
import { RowGroup } from '../layout/Card';
import { ListRow } from '../layout/ListRow';

export function TemplateList() {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <RowGroup>
      {TEMPLATES.map((template) => {
        const { name, color, icon, actions } = createTemplateDraft(template, t);
        return (
          <ListRow
            key={template.id}
            leading={<IconTile icon={icon} color={color} size={36} />}
            title={name}
            value={t('common.actionCount', { count: actions.length })}
            onPress={() => navigation.navigate('TemplatePreview', { templateId: template.id })}
          />
        );
      })}
    </RowGroup>
  );
}
