package httpapi

import (
	"io"
	"net"
	"time"
)

const lingerTimeout = 5 * time.Second

// discardUnreadBody reads the rest of a refused request in the background, for at most lingerTimeout.
// fasthttp closes the connection without reading it, and TCP then resets the connection, so a
// client that is still sending would lose the response. A duplicate descriptor keeps the socket open.
func discardUnreadBody(connection net.Conn) error {
	tcpConnection, ok := connection.(*net.TCPConn)
	if !ok {
		return nil
	}
	socket, err := tcpConnection.File()
	if err != nil {
		return err
	}
	defer socket.Close()
	duplicate, err := net.FileConn(socket)
	if err != nil {
		return err
	}
	timer := time.AfterFunc(lingerTimeout, func() { duplicate.Close() })
	go func() {
		defer duplicate.Close()
		defer timer.Stop()
		_, _ = io.Copy(io.Discard, duplicate)
	}()
	return nil
}
