// Command fakes runs the fake provider, SMS gateway and mail server on loopback, for trying the
// release binary. It prints the settings that point a server at them, and then FAKES_URL.
package main

import (
	"context"
	"flag"
	"fmt"
	"net"
	"net/http"
	"os"
	"strings"
	"time"

	"agaseke/server/dev/fakeservices"
)

func main() {
	port := flag.String("port", "0", "loopback port; 0 selects a free one")
	flag.Parse()
	fmt.Fprintln(os.Stderr, serve(*port))
	os.Exit(1)
}

func serve(port string) error {
	listener, err := new(net.ListenConfig).Listen(context.Background(), "tcp", net.JoinHostPort("127.0.0.1", port))
	if err != nil {
		return err
	}
	fakes, err := fakeservices.Start()
	if err != nil {
		return err
	}
	baseURL := "http://" + listener.Addr().String()
	fmt.Printf("%s\nFAKES_URL=%s\n", strings.Join(fakes.ListSettings(baseURL), "\n"), baseURL)
	return (&http.Server{Handler: fakes, ReadHeaderTimeout: 10 * time.Second}).Serve(listener)
}
