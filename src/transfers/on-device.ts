import { AppError } from "~/errors/app-error";

/** Gives a failure of the device's own files a code that a screen can put into words. */
export function onDevice<Result>(call: Promise<Result>): Promise<Result> {
  return call.catch((cause: unknown) => {
    throw cause instanceof AppError ? cause : new AppError("localFileFailed", { cause });
  });
}
