import { applyForCredit } from '../steps/underwriting';
import type { Story } from '../story';

const applicationsWaiting: Story = async function* (stage) {
  const { processor, tight_buyer, girnavan } = stage.cast;
  yield stage.daysAgo(2);
  await applyForCredit(stage, processor, '1000000');
  await applyForCredit(stage, girnavan, '3000000', true);
  yield stage.daysAgo(1);
  await applyForCredit(stage, tight_buyer, '1500000');
};

export const underwritingStories: Story[] = [applicationsWaiting];
