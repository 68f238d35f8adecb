import type { Story } from '../story';

export const lotsStories: Story[] = [];
