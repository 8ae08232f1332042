import { createTextSchema } from '../../utils/text';

export const MAX_NAME_LENGTH = 30;
export const MAX_LINEAGE_LENGTH = 120;

export const displayNameSchema = createTextSchema({ minLength: 2, maxLength: MAX_NAME_LENGTH });
export const lineageSchema = createTextSchema({ minLength: 0, maxLength: MAX_LINEAGE_LENGTH });
