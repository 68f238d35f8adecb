import type { Story } from '../story';

export const deliveryStories: Story[] = [];
