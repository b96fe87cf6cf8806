/** A clean value, or a sentence for the user that names why there is none. */
export type Parsed<T> = {ok: true; value: T} | {ok: false; reason: string};

export const accepted = <T>(value: T): Parsed<T> => ({ok: true, value});

export const refused = (reason: string): Parsed<never> => ({ok: false, reason});
