import type { Story } from '../story';

export const accountsStories: Story[] = [];
