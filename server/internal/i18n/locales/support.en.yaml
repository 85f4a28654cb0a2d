error.ticket_closed: This ticket is closed. Open a new one and we'll help.
error.too_many_replies: This ticket has grown too long. Please open a new one.
