/** An expected failure. `message` is shown to the user: it names the cause and the way out. */
export interface Failure<Reason extends string = string> {
  ok: false;
  reason: Reason;
  message: string;
}

export interface Success<Value> {
  ok: true;
  value: Value;
}

export type Result<Value, Reason extends string = string> = Success<Value> | Failure<Reason>;

export const succeed = <Value>(value: Value): Success<Value> => ({ ok: true, value });

export const fail = <Reason extends string>(reason: Reason, message: string): Failure<Reason> => ({
  ok: false,
  reason,
  message,
});
