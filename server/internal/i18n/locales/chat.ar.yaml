chat.deleted_message: حُذفت هذه الرسالة.
error.own_property_chat: لا يمكنك بدء محادثة عن مكان تملكه.
error.recipient_deleted: هذا الحساب محذوف ولا يستقبل الرسائل.
