import { requirePostgres } from '../../dev/postgres/databases';

export const setup = requirePostgres;
