use std::net::{IpAddr, SocketAddr};

use axum::http::HeaderMap;
use ipnet::{IpNet, Ipv6Net};

/// One subscriber usually controls a whole IPv6 /64.
const IPV6_SUBSCRIBER_PREFIX_LENGTH: u8 = 64;

/// Returns the network that per-client rate limits count against.
///
/// `X-Forwarded-For` is read from the right, one entry for each trusted proxy. Entries further
/// left are the client's own claims.
pub fn find_client_network(
    peer: SocketAddr,
    headers: &HeaderMap,
    trusted_proxies: &[IpNet],
) -> IpNet {
    let mut forwarded_addresses = headers
        .get_all("x-forwarded-for")
        .iter()
        .flat_map(|value| value.as_bytes().split(|&byte| byte == b','))
        .rev()
        .map_while(parse_address);

    let mut client = peer.ip().to_canonical();
    while trusted_proxies.iter().any(|proxy| proxy.contains(&client))
        && let Some(address) = forwarded_addresses.next()
    {
        client = address.to_canonical();
    }

    match client {
        IpAddr::V4(_) => client.into(),
        IpAddr::V6(address) => Ipv6Net::new_assert(address, IPV6_SUBSCRIBER_PREFIX_LENGTH)
            .trunc()
            .into(),
    }
}

/// Some load balancers append the client's port.
fn parse_address(entry: &[u8]) -> Option<IpAddr> {
    let text = str::from_utf8(entry).ok()?.trim();
    text.parse()
        .or_else(|_| text.parse().map(|address: SocketAddr| address.ip()))
        .ok()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn find_network(peer: &str, forwarded_for: &str) -> String {
        let mut headers = HeaderMap::new();
        headers.insert("x-forwarded-for", forwarded_for.parse().unwrap());
        let trusted_proxies = ["10.0.0.0/8".parse().unwrap()];
        find_client_network(peer.parse().unwrap(), &headers, &trusted_proxies).to_string()
    }

    #[test]
    fn ignores_the_header_from_an_untrusted_peer() {
        assert_eq!(find_network("192.0.2.1:1", "192.0.2.2"), "192.0.2.1/32");
    }

    #[test]
    fn takes_the_rightmost_entry_that_is_not_a_trusted_proxy() {
        assert_eq!(
            find_network("10.0.0.1:1", "192.0.2.9, 192.0.2.2, 10.0.0.2"),
            "192.0.2.2/32"
        );
    }

    #[test]
    fn stops_at_a_malformed_entry() {
        assert_eq!(
            find_network("10.0.0.1:1", "192.0.2.9, unknown"),
            "10.0.0.1/32"
        );
    }

    #[test]
    fn accepts_an_entry_with_a_port() {
        assert_eq!(find_network("10.0.0.1:1", "192.0.2.2:4711"), "192.0.2.2/32");
    }

    #[test]
    fn trusts_a_proxy_with_an_ipv4_mapped_address() {
        assert_eq!(
            find_network("[::ffff:10.0.0.1]:1", "192.0.2.2"),
            "192.0.2.2/32"
        );
    }

    #[test]
    fn groups_ipv6_clients_by_subscriber_prefix() {
        assert_eq!(
            find_network("10.0.0.1:1", "2001:db8:0:1::5"),
            "2001:db8:0:1::/64"
        );
    }
}
