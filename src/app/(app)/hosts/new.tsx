import { HostEditor } from "~/components/hosts/host-editor";

export default function NewHostRoute() {
  return <HostEditor />;
}
