/** Why a field is invalid. The client translates `key` from the `validation` namespace, with `values`. */
export interface FieldIssue {
  key: string;
  values?: Record<string, string | number>;
}

/** The body of every API response with a status of 400 or above. */
export interface ApiErrorBody<Details = unknown> {
  error: {
    /** A stable camelCase identifier, such as `unauthorized` or `invalidCode`. */
    code: string;
    /** Technical English, for logs and developers. */
    message: string;
    /** Present when `code` is `invalidRequest`, keyed by field path. */
    fields?: Record<string, FieldIssue>;
    details?: Details;
  };
}
