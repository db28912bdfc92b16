import type { classify as english } from '../en/classify';

export const classify: typeof english = {};
