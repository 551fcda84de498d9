use std::io;
use std::net::SocketAddr;
use std::pin::Pin;
use std::time::Duration;

use axum::serve::{Listener, ListenerExt, TapIo};
use tokio::net::{TcpListener, TcpStream};
use tokio_io_timeout::TimeoutWriter;

type Connection = Pin<Box<TimeoutWriter<TcpStream>>>;

/// Accepts connections that close when the client stops reading a response.
pub struct WriteTimeoutListener {
    listener: TcpListener,
    idle_timeout: Duration,
}

impl Listener for WriteTimeoutListener {
    type Io = Connection;
    type Addr = SocketAddr;

    async fn accept(&mut self) -> (Connection, SocketAddr) {
        let (stream, address) = Listener::accept(&mut self.listener).await;
        let mut connection = TimeoutWriter::new(stream);
        connection.set_timeout(Some(self.idle_timeout));
        (Box::pin(connection), address)
    }

    fn local_addr(&self) -> io::Result<SocketAddr> {
        self.listener.local_addr()
    }
}

pub fn configure_listener(
    listener: TcpListener,
    idle_timeout: Duration,
) -> TapIo<WriteTimeoutListener, fn(&mut Connection)> {
    WriteTimeoutListener {
        listener,
        idle_timeout,
    }
    .tap_io(disable_nagle)
}

/// With Nagle's algorithm, the last segment of each response waits for a delayed acknowledgement.
fn disable_nagle(connection: &mut Connection) {
    if let Err(error) = connection.get_ref().set_nodelay(true) {
        tracing::debug!(%error, "cannot set TCP_NODELAY");
    }
}
