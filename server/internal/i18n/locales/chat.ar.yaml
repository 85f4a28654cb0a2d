chat.deleted_message: حُذفت هذه الرسالة.
chat.former_guest: ضيف سابق
chat.former_owner: مالك سابق
error.own_property_chat: لا يمكنك بدء محادثة عن مكان تملكه.
error.recipient_deleted: هذا الحساب محذوف ولا يستقبل الرسائل.
