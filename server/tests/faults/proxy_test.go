//go:build faults

package faults

import (
	"bytes"
	"context"
	"net"
	"net/url"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/require"
)

// commitMessage is the simple query with which pgx commits.
var commitMessage = []byte("Q\x00\x00\x00\x0bcommit\x00")

// commitFault is a number of connections to drop at their next COMMIT.
type commitFault struct {
	requestedCount, injectedCount atomic.Int64
}

// tryInject reports whether the caller must drop its connection.
func (f *commitFault) tryInject() bool {
	count := f.injectedCount.Load()
	return count < f.requestedCount.Load() && f.injectedCount.CompareAndSwap(count, count+1)
}

// databaseProxy relays connections to PostgreSQL, and drops them on request.
type databaseProxy struct {
	// url is the database's address through the proxy.
	url string
	// beforeCommit withholds COMMIT from PostgreSQL; afterCommit withholds its answer from the server.
	beforeCommit, afterCommit commitFault
	connections               sync.Map
}

func startDatabaseProxy(t *testing.T, databaseURL string) *databaseProxy {
	config, err := pgconn.ParseConfig(databaseURL)
	require.NoError(t, err)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })

	// TLS would hide COMMIT from the proxy.
	address := url.URL{
		Scheme: "postgres", User: url.UserPassword(config.User, config.Password),
		Host: listener.Addr().String(), Path: config.Database, RawQuery: "sslmode=disable",
	}
	proxy := &databaseProxy{url: address.String()}
	go func() {
		for {
			client, err := listener.Accept()
			if err != nil {
				return
			}
			go proxy.relayConnection(t.Context(), client, config)
		}
	}()
	return proxy
}

// dropConnections closes every connection, whatever it is doing, and returns their count.
func (p *databaseProxy) dropConnections() (count int) {
	for client := range p.connections.Range {
		client.(net.Conn).Close()
		count++
	}
	return count
}

func (p *databaseProxy) relayConnection(ctx context.Context, client net.Conn, config *pgconn.Config) {
	network, address := pgconn.NetworkAddress(config.Host, config.Port)
	database, err := config.DialFunc(ctx, network, address)
	if err != nil {
		client.Close()
		return
	}
	p.connections.Store(client, nil)
	defer p.connections.Delete(client)

	var isAnswerWithheld atomic.Bool
	go copyUntil(client, database, func([]byte) bool { return isAnswerWithheld.Load() })
	copyUntil(database, client, func(data []byte) bool {
		if !bytes.Contains(data, commitMessage) {
			return false
		}
		if p.beforeCommit.tryInject() {
			return true
		}
		isAnswerWithheld.Store(p.afterCommit.tryInject())
		return false
	})
}

// copyUntil closes both connections at an error, or instead of copying data for which isDropped is true.
func copyUntil(destination, source net.Conn, isDropped func(data []byte) bool) {
	defer destination.Close()
	defer source.Close()
	buffer := make([]byte, 32<<10)
	for {
		length, err := source.Read(buffer)
		if err != nil || isDropped(buffer[:length]) {
			return
		}
		if _, err := destination.Write(buffer[:length]); err != nil {
			return
		}
	}
}
