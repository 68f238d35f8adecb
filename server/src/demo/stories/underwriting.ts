import type { Story } from '../story';

export const underwritingStories: Story[] = [];
