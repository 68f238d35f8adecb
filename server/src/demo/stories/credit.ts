import type { Story } from '../story';

export const creditStories: Story[] = [];
