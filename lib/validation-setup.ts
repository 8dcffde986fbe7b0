import { getFieldErrorCode } from '@/contract/field-errors';
import * as z from '@/tree-shaken/zod';

// An entry point imports this first: without `jitless`, defining a schema probes for `eval`, which the
// page's content security policy reports as a violation.
z.config({ customError: getFieldErrorCode, jitless: true });
