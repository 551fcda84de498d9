use std::sync::{Arc, Mutex};

use tokio::io::copy_bidirectional;
use tokio::net::{TcpListener, TcpStream};
use tokio_util::sync::CancellationToken;

/// A loopback TCP proxy that simulates an outage of the service behind it.
pub struct OutageProxy {
    pub port: u16,
    /// Cancelled during an outage.
    connections: Arc<Mutex<CancellationToken>>,
}

impl OutageProxy {
    pub async fn start(upstream_host: &str, upstream_port: u16) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let proxy = Self {
            port: listener.local_addr().unwrap().port(),
            connections: Arc::default(),
        };
        let connections = proxy.connections.clone();
        let upstream_address = format!("{upstream_host}:{upstream_port}");
        tokio::spawn(async move {
            while let Ok((mut client, _)) = listener.accept().await {
                let upstream_address = upstream_address.clone();
                let token = connections.lock().unwrap().clone();
                tokio::spawn(token.run_until_cancelled_owned(async move {
                    copy_bidirectional(
                        &mut client,
                        &mut TcpStream::connect(upstream_address).await?,
                    )
                    .await
                }));
            }
        });
        proxy
    }

    /// Closes the open connections, and each new one.
    pub fn start_outage(&self) {
        self.connections.lock().unwrap().cancel();
    }

    pub fn end_outage(&self) {
        *self.connections.lock().unwrap() = CancellationToken::new();
    }
}
