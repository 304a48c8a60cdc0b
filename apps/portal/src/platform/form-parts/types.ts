/** A form's fields and files, as values that JSON can tell apart. */
export type FormParts = (form: FormData) => unknown[];
