//go:build faults

package faults

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
)

const commitsPerFault = 4

// injector injects every kind of fault once a round, in a seeded order.
type injector struct {
	*deployment
	random   *rand.Rand
	events   *counter
	round    []func(*testing.T)
	restarts errgroup.Group
}

func (i *injector) injectNext(t *testing.T) {
	if len(i.round) == 0 {
		i.round = []func(*testing.T){
			i.killInstance,
			i.flushRedis,
			func(*testing.T) { i.events.addCount("fault: connection dropped", i.proxy.dropConnections()) },
			func(*testing.T) { i.proxy.beforeCommit.requestedCount.Add(commitsPerFault) },
			func(*testing.T) { i.proxy.afterCommit.requestedCount.Add(commitsPerFault) },
		}
		i.random.Shuffle(len(i.round), func(a, b int) { i.round[a], i.round[b] = i.round[b], i.round[a] })
	}
	i.round[0](t)
	i.round = i.round[1:]
}

// killInstance sends SIGKILL to one instance, and restarts it while the other takes the load.
func (i *injector) killInstance(t *testing.T) {
	if i.restarts.Wait() != nil {
		return
	}
	index := i.random.IntN(instanceCount)
	server := i.instances[index].Swap(nil)
	require.NoError(t, server.Process.Kill(), "instance %d exited by itself", index)
	<-server.exited
	i.events.addCount("fault: SIGKILL", 1)
	i.restarts.Go(func() error { return i.startInstance(t, index) })
}

func (i *injector) flushRedis(t *testing.T) {
	require.NoError(t, i.redis.FlushAll(t.Context()).Err())
	i.events.addCount("fault: Redis flush", 1)
}
