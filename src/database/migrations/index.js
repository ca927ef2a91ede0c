import initialSchema from './001_initial_schema';

/**
 * The SQL statements that lead to each schema version, starting at version 1.
 * A released migration never changes; append a new one instead.
 */
export const MIGRATIONS = [initialSchema];
