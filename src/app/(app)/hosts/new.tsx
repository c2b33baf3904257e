import { HostEditor } from "~/areas/hosts/host-editor";

export default function NewHostRoute() {
  return <HostEditor />;
}
