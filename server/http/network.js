import ipaddr from "ipaddr.js";

/** What a throttle counts against. One IPv6 connection has a whole /64 of addresses to use. */
export const networkOf = ({ ip }) => {
  // A proxy may pass on something that is no address, such as one with a port.
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.kind() === "ipv6" ? address.parts.slice(0, 4).join(":") : address.toString();
};
