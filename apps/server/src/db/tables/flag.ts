/** SQLite binds no booleans, so both engines store 0 and 1. */
export type Flag = 0 | 1;
