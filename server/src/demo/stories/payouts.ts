import type { Story } from '../story';

export const payoutsStories: Story[] = [];
