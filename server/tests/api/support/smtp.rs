use std::io;
use std::net::SocketAddr;
use std::sync::atomic::{AtomicBool, Ordering};
use std::sync::{Arc, Mutex};

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

/// A loopback SMTP server that keeps the messages that it receives.
pub struct SmtpSink {
    pub address: SocketAddr,
    state: Arc<SinkState>,
}

#[derive(Default)]
struct SinkState {
    messages: Mutex<Vec<String>>,
    rejects_recipients: AtomicBool,
}

impl SmtpSink {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let sink = Self {
            address: listener.local_addr().unwrap(),
            state: Arc::default(),
        };
        let state = sink.state.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_connection(stream, state.clone()));
            }
        });
        sink
    }

    /// Rejections quote the recipient, as those of real servers do.
    pub fn set_rejects_recipients(&self, rejects_recipients: bool) {
        self.state
            .rejects_recipients
            .store(rejects_recipients, Ordering::SeqCst);
    }

    pub fn get_last_message(&self) -> String {
        self.state.messages.lock().unwrap().last().unwrap().clone()
    }

    pub fn get_last_code(&self) -> String {
        self.get_last_message().split_once("code is ").unwrap().1[..6].to_owned()
    }
}

async fn serve_connection(mut stream: TcpStream, state: Arc<SinkState>) -> io::Result<()> {
    let (reader, mut writer) = stream.split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 ready\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        if command.starts_with("RCPT") && state.rejects_recipients.load(Ordering::SeqCst) {
            writer
                .write_all(format!("450 rejected {command}\r\n").as_bytes())
                .await?;
            continue;
        }
        if command == "DATA" {
            writer.write_all(b"354 continue\r\n").await?;
            let mut message = Vec::new();
            while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                message.push(line);
            }
            state.messages.lock().unwrap().push(message.join("\n"));
        }
        writer.write_all(b"250 ok\r\n").await?;
    }
    Ok(())
}
