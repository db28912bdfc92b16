import type { tour as english } from '../en/tour';

export const tour: typeof english = {};
