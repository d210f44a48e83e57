// Android has no /etc/resolv.conf. The app forwards queries from a loopback port to the system's
// resolver, which knows the current network, VPN and private DNS setting.

#include <netdb.h>
#include <resolv.h>
#include <stdlib.h>

#include "interpose.h"

// The resolver's state is thread-local, so this runs before every lookup.
static void select_name_server(void) {
  const char *port = getenv("PEACRAB_DNS_PORT");
  if (port == NULL || res_init() != 0) {
    return;
  }
  _res.nscount = 1;
  _res.nsaddr_list[0] = (struct sockaddr_in){
      .sin_family = AF_INET,
      .sin_port = htons(atoi(port)),
      .sin_addr.s_addr = htonl(INADDR_LOOPBACK),
  };
}

INTERPOSE int getaddrinfo(const char *host, const char *service, const struct addrinfo *hints,
                          struct addrinfo **addresses) {
  select_name_server();
  return REAL(getaddrinfo)(host, service, hints, addresses);
}

INTERPOSE int getnameinfo(const struct sockaddr *address, socklen_t address_length, char *host,
                          socklen_t host_size, char *service, socklen_t service_size, int flags) {
  select_name_server();
  return REAL(getnameinfo)(address, address_length, host, host_size, service, service_size, flags);
}

INTERPOSE struct hostent *gethostbyname(const char *host) {
  select_name_server();
  return REAL(gethostbyname)(host);
}
