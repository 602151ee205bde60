import {Column, Entity, PrimaryColumn} from 'typeorm';

@Entity('reset_code')
export class ResetCode {
    @PrimaryColumn('bigint')
    memberId!: string;

    @Column('text')
    digest!: string;

    @Column('timestamptz')
    expiresAt!: Date;
}
