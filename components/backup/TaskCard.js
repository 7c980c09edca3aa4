import { AppText } from '../AppText';
import { Card } from '../layout/Card';

export function TaskCard({ heading, description, children }) {
  return (
    <Card hasPadding>
      <AppText role="heading" variant="cardTitle">
        {heading}
      </AppText>
      <AppText variant="caption" tone="textSecondary">
        {description}
      </AppText>
      {children}
    </Card>
  );
}
