import ipaddr from "ipaddr.js";

/** What a throttle counts against. One IPv6 connection has a whole /64 of addresses to use. */
export const networkOf = (request) => {
  // Some proxies add the port, which is new with each connection.
  const ip = request.ip?.replace(/^(?:\[(.+)\]|([\d.]+)):\d+$/, "$1$2");
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address.kind() === "ipv6" ? address.parts.slice(0, 4).join(":") : address.toString();
};
