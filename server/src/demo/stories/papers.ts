import type { Story } from '../story';

export const papersStories: Story[] = [];
