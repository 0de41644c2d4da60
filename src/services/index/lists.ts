/** SQL for `x IN ${LIST}`, with the values passed as one `list(…)` parameter. */
export const LIST = '(SELECT value FROM json_each(?))';

export const list = (values: readonly (string | number)[]) => JSON.stringify(values);
