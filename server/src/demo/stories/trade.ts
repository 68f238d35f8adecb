import type { Story } from '../story';

export const tradeStories: Story[] = [];
