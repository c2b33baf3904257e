declare module "promise/setimmediate/rejection-tracking" {
  export function disable(): void;
}
