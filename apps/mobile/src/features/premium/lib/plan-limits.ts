// For display and early prompts only; the server enforces both.
export const FREE_CONNECTION_LIMIT = 10;
export const FREE_GROUP_LIMIT = 1;
