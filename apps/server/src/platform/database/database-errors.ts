import { createFieldError } from "@ridgeboard/domain/errors/api-error";
import type { ErrorCode } from "@ridgeboard/domain/errors/error-catalog";
import pg from "pg";

/** SQLSTATE classes: connection, transaction rollback, resources, lock state, operator action. */
const TRANSIENT_SQLSTATE = /^(08|40|53|55|57)/;
const SOCKET_ERROR_CODE = /^E(CONN\w+|HOST\w+|NET\w+|PIPE|TIMEDOUT)$/;
/** A stopped database can also lose its host name or its Unix socket file. */
const CONNECTION_SYSCALLS = ["connect", "getaddrinfo"];
/** pg raises these without a code. */
const CONNECTION_ERROR_MESSAGE = /^Connection terminated|when trying to connect|is not queryable/;

/** A `catch` callback that turns a violation of `constraintName` into an error on `fieldPath`. */
export function mapConstraintViolation(
  constraintName: string,
  fieldPath: string,
  code: ErrorCode,
): (error: unknown) => never {
  return (error) => {
    const isViolation = error instanceof pg.DatabaseError && error.constraint === constraintName;
    throw isViolation ? createFieldError(fieldPath, code) : error;
  };
}

export function isConstraintViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.constraint !== undefined;
}

/** True when the same request can succeed once the database is reachable again. */
export function isTransientDatabaseError(error: NodeJS.ErrnoException): boolean {
  const code = error.code ?? "";
  if (error instanceof pg.DatabaseError) return TRANSIENT_SQLSTATE.test(code);
  return (
    SOCKET_ERROR_CODE.test(code) ||
    CONNECTION_SYSCALLS.includes(error.syscall ?? "") ||
    CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}
