// Command servefake serves the in-memory fake of the member API. It needs no database or Redis.
package main

import (
	"cmp"
	"context"
	"fmt"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"kalitka/server/dev/fake"
)

const eventInterval = 10 * time.Second

func main() {
	if err := run(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()
	httpAddress := cmp.Or(os.Getenv("HTTP_ADDRESS"), ":8080")
	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", httpAddress)
	if err != nil {
		return fmt.Errorf("listen on HTTP_ADDRESS %s: %w", httpAddress, err)
	}
	server, err := fake.Start(fake.Options{Listener: listener, EventInterval: eventInterval})
	if err != nil {
		return err
	}
	defer server.Close()
	fmt.Printf("The API is ready on %s, as an in-memory fake. Test logins: apps/server/dev/README.md\n", httpAddress)
	<-ctx.Done()
	return nil
}
