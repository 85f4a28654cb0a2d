chat.deleted_message: This message was deleted.
error.own_property_chat: You can't start a chat about your own property.
error.recipient_deleted: This person has deleted their account and can't receive messages.
