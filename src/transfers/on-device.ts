import { AppError } from "~/errors/app-error";

/** Gives a failure of the device's own files a cause that can be shown. */
export function onDevice<Result>(call: Promise<Result>): Promise<Result> {
  return call.catch(() => {
    throw new AppError("localFileFailed");
  });
}
