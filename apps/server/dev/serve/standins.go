package main

import (
	"context"
	"fmt"
	"net"
	"time"

	"github.com/alicebob/miniredis/v2"

	"kalitka/server/internal/mail"
)

// consoleMailer prints each mail's subject and link instead of sending it. The end-to-end suite
// parses this output.
type consoleMailer struct{}

func (consoleMailer) Send(_ context.Context, message mail.Message) error {
	summary := fmt.Sprintf("Mail to %s: %s", message.To.Email, message.Subject)
	if message.Link != nil {
		summary += "\n  " + message.Link.URL
	}
	_, err := fmt.Println(summary)
	return err
}

// expireKeys advances the time of store until ctx ends, because miniredis expires no key by itself.
func expireKeys(ctx context.Context, store *miniredis.Miniredis) {
	ticks := time.Tick(time.Second)
	for {
		select {
		case <-ticks:
			store.FastForward(time.Second)
		case <-ctx.Done():
			return
		}
	}
}

// findReachableHost returns the address at which a phone on the same network reaches listenAddress.
func findReachableHost(listenAddress *net.TCPAddr) string {
	if !listenAddress.IP.IsUnspecified() {
		return listenAddress.IP.String()
	}
	// Without a list of interfaces, the loopback address still serves this computer.
	interfaces, _ := net.Interfaces()
	for _, networkInterface := range interfaces {
		// An idle container bridge is not running, and a VPN tunnel is point-to-point.
		if networkInterface.Flags&net.FlagRunning == 0 || networkInterface.Flags&net.FlagPointToPoint != 0 {
			continue
		}
		addresses, _ := networkInterface.Addrs()
		for _, address := range addresses {
			if network, ok := address.(*net.IPNet); ok && network.IP.To4() != nil && network.IP.IsPrivate() {
				return network.IP.String()
			}
		}
	}
	return "127.0.0.1"
}
