package config

import (
	"fmt"
	"net"
	"net/netip"
	"strings"
)

// IPRange is a network in CIDR notation, or a single address.
type IPRange net.IPNet

// UnmarshalText implements encoding.TextUnmarshaler.
func (r *IPRange) UnmarshalText(content []byte) error {
	text := strings.TrimSpace(string(content))
	if address, err := netip.ParseAddr(text); err == nil {
		text = netip.PrefixFrom(address, address.BitLen()).String()
	}
	_, network, err := net.ParseCIDR(text)
	if err != nil {
		return fmt.Errorf("TRUSTED_PROXIES holds %q, expected an IP address or a CIDR range", text)
	}
	*r = IPRange(*network)
	return nil
}
